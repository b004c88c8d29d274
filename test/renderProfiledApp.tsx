import { notifyManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView, Text, TextInput } from 'react-native';
import { App } from '../src/App';
import type { TestApp } from './createTestApp';

export interface RenderProfile {
  /** Returns a set that collects the content of each Text and TextInput that renders from now on. */
  recordRenderedTexts(): Set<unknown>;
}

interface TextProps {
  children?: unknown;
  value?: string;
}

function listTextProps(): TextProps[] {
  return [Text, TextInput]
    .flatMap((type) => screen.UNSAFE_queryAllByType(type))
    .map((element) => element.props as TextProps);
}

/** Renders the whole app inside a React Profiler, and waits for the Today screen. */
export async function renderProfiledApp(app: TestApp): Promise<RenderProfile> {
  // The preset's ScrollView has no native node, which the sortable list needs to follow scrolling.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  notifyManager.setNotifyFunction((notify) => void act(notify));
  await app.preferences.update({ hasFinishedOnboarding: true });

  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={app} />
    </Profiler>,
  );
  await screen.findByText('Add to plan');

  return {
    recordRenderedTexts() {
      // Each render of a component gives the elements that it creates new props objects.
      const initialProps = new Set(listTextProps());
      const renderedTexts = new Set<unknown>();
      onCommit.mockImplementation(() =>
        listTextProps()
          .filter((props) => !initialProps.has(props))
          .forEach((props) => renderedTexts.add(props.value ?? props.children)),
      );
      return renderedTexts;
    },
  };
}
