import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { BAR_MAX_FONT_SCALE } from '../ui/theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      autoCapitalize="none"
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
