import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { START_DATE } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { renderComponent } from '../../../test/renderComponent';
import { createQueryClient } from '../../hooks/queryClient';
import { ServicesContext } from '../../hooks/useServices';
import { addDays } from '../../models/time';
import { Stack } from '../../navigation/Stack';
import { WeekStrip } from './WeekStrip';

it.each([
  { actionName: 'previousWeek', expectedOffset: -7 },
  { actionName: 'nextWeek', expectedOffset: 7 },
])(
  'moves by a week on the accessibility action $actionName',
  async ({ actionName, expectedOffset }) => {
    const app = await createTestApp();
    const selectedDate = addDays(START_DATE, -10);
    await app.checkIns.createCheckIn({ mood: 4, at: Date.parse(selectedDate) });
    const onSelectDate = jest.fn();
    await renderComponent(
      <ServicesContext value={app}>
        <QueryClientProvider client={createQueryClient()}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Main">
                {() => (
                  <WeekStrip
                    selectedDate={selectedDate}
                    today={START_DATE}
                    onSelectDate={onSelectDate}
                  />
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>,
    );

    fireEvent(await screen.findByRole('radio', { name: /Good$/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onSelectDate).toHaveBeenCalledWith(addDays(selectedDate, expectedOffset));
  },
);
