import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<InputProps, 'autoFocus' | 'onSubmitEditing' | 'ref'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = inputProps;

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} tone="muted" />
      <Input
        {...inputProps}
        role="searchbox"
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          variant="plain"
          accessibilityLabel={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
