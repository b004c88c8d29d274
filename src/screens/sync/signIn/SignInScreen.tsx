import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routes';
import type { SignInStep } from '../../../services/sync/createSignInFlow';
import { SaveKeyScreen } from '../SaveKeyScreen';
import { AccountChangeStep } from './AccountChangeStep';
import { ChooseTypesStep } from './ChooseTypesStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { EnterKeyStep } from './EnterKeyStep';
import { EraseCloudStep } from './EraseCloudStep';
import { LostKeyStep } from './LostKeyStep';

const PREVIOUS_STEPS: Partial<Record<SignInStep, 'email' | 'enterKey' | 'lostKey'>> = {
  code: 'email',
  accountChange: 'email',
  enterKey: 'email',
  lostKey: 'enterKey',
  eraseCloud: 'lostKey',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { preferences, sync } = useServices();
  const { runAction } = useExclusiveAction();
  const [flow] = useState(sync.createSignInFlow);
  const step = useStore(flow.store, (state) => state.step);
  const isFinished = useStore(flow.store, (state) => state.isFinished);
  const previousStep = isFinished ? undefined : PREVIOUS_STEPS[step];

  function closeFlow(): void {
    runAction(async () => {
      if (preferences.getState().hasFinishedOnboarding) {
        navigation.goBack();
      } else {
        await preferences.update({ hasFinishedOnboarding: true });
        navigation.popToTop();
      }
    });
  }

  const closeFinishedFlow = useEffectEvent(closeFlow);
  useEffect(() => {
    if (isFinished) {
      closeFinishedFlow();
    }
  }, [isFinished]);

  useEffect(() => flow.revokeUnusedSession, [flow]);

  // The back button and the back gesture return to the previous step. A deep link still leaves.
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (previousStep !== undefined && ['GO_BACK', 'POP'].includes(action.type)) {
      flow.showStep(previousStep);
    } else {
      navigation.dispatch(action);
    }
  });

  const stepProps = { flow, onBack: navigation.goBack };
  switch (step) {
    case 'email':
      return <EmailStep {...stepProps} />;
    case 'code':
      return <CodeStep {...stepProps} />;
    case 'accountChange':
      return <AccountChangeStep {...stepProps} />;
    case 'enterKey':
      return <EnterKeyStep {...stepProps} />;
    case 'lostKey':
      return <LostKeyStep {...stepProps} />;
    case 'eraseCloud':
      return <EraseCloudStep {...stepProps} />;
    case 'saveKey':
      return <SaveKeyScreen onClose={closeFlow} onSaved={() => flow.showStep('chooseTypes')} />;
    case 'chooseTypes':
      return <ChooseTypesStep onFinish={closeFlow} />;
  }
}
