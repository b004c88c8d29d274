import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import type { DeepLink } from '../models/deepLink';

/** An editor is pushed, because navigating to an open one would replace its unsaved record. */
export function getDeepLinkAction(link: DeepLink): NavigationAction {
  switch (link.target) {
    case 'today':
    case 'journal':
      return StackActions.popTo('Main', { screen: link.target });
    case 'check-in':
      return StackActions.push('CheckInEditor');
    case 'task':
      return StackActions.push('TaskEditor', { taskId: link.id });
    case 'entry':
      return StackActions.push('JournalEditor', { entryId: link.id });
    case 'plus':
      return CommonActions.navigate('Paywall');
  }
}
