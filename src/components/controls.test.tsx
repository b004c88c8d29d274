import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { QueryState } from './QueryState';
import { SearchField } from './SearchField';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { TextField } from './TextField';

describe('Button', () => {
  it('ignores presses while it is loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" isLoading onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { busy: true }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Checkbox', () => {
  it('reports the opposite state with a haptic', async () => {
    const onChange = jest.fn();
    const device = await renderComponent(
      <Checkbox accessibilityLabel="Call bank" isChecked={false} onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('checkbox', { name: 'Call bank', checked: false }));
    expect(onChange).toHaveBeenCalledWith(true);
    expect(device.haptics.listEffects()).toEqual(['success']);
  });
});

describe('SwitchRow', () => {
  it('toggles from anywhere on the row', async () => {
    const onChange = jest.fn();
    await renderComponent(<SwitchRow title="App lock" isOn onChange={onChange} />);
    fireEvent.press(screen.getByText('App lock'));
    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('keeps and counts input beyond characterLimit', async () => {
    await renderComponent(
      <TextField label="Note" value="abcdef" characterLimit={5} error="Too long" />,
    );
    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
    expect(screen.getByText('6 / 5')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    await renderComponent(
      <SearchField placeholder="Search" value="bank" onChangeText={onChangeText} />,
    );
    fireEvent.press(screen.getByLabelText('Clear search'));
    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('QueryState', () => {
  async function renderFailedQuery(data: string | undefined) {
    const refetch = jest.fn(() => Promise.resolve());
    await renderComponent(
      <QueryState query={{ data, isError: true, refetch }}>
        {(text) => <Text>{text}</Text>}
      </QueryState>,
    );
    return refetch;
  }

  it('retries a failed query', async () => {
    const refetch = await renderFailedQuery(undefined);
    fireEvent.press(screen.getByText('Retry'));
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps loaded data when a refetch fails', async () => {
    await renderFailedQuery('Call bank');
    expect(screen.getByText('Call bank')).toBeOnTheScreen();
  });
});
