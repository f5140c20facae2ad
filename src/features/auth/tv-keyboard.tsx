import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/icon';
import { FocusScope } from '@/components/tv/focus-scope';
import { createTvStyles } from '@/components/tv/tv-canvas';
import { TvPressable } from '@/components/tv/tv-pressable';
import { TvIcon, TvText } from '@/components/tv/tv-text';
import { useBackHandler } from '@/components/tv/use-remote-control';
import { useLocale } from '@/i18n';
import { colors } from '@/theme';

import { KEYBOARD_ROWS, type KeyboardLayout } from './keyboard-layouts';
import { LEFT_TO_RIGHT_PROPS } from './left-to-right';

const KEY_RADIUS = 14;
const DOMAIN_SUFFIX = '.com';
/** Near the center, so that the first character takes few moves. */
const INITIAL_KEY = { rowIndex: 2, columnIndex: 4 };

const KEY_TONES = {
  plain: { backgroundColor: colors.border, foreground: 'textPrimary' },
  selected: { backgroundColor: colors.textPrimary, foreground: 'accentForeground' },
  primary: { backgroundColor: colors.accent, foreground: 'accentForeground' },
} as const;

interface KeyProps {
  label: string;
  /** Shown in place of `label`, which stays the accessible name. */
  text?: string;
  icon?: IconName;
  tone?: keyof typeof KEY_TONES;
  hasPreferredFocus?: boolean;
  onPress: () => void;
}

function Key({ label, text = label, icon, tone = 'plain', ...props }: KeyProps) {
  const styles = useStyles();
  const { backgroundColor, foreground } = KEY_TONES[tone];
  return (
    <TvPressable aria-label={label} radius={KEY_RADIUS} style={[styles.key, { backgroundColor }]} {...props}>
      {icon ? (
        <TvIcon name={icon} size={36} color={foreground} />
      ) : (
        <TvText size={text.length === 1 ? 36 : 26} weight="semibold" color={foreground} numberOfLines={1}>
          {text}
        </TvText>
      )}
    </TvPressable>
  );
}

interface TvKeyboardProps {
  title: string;
  submitLabel: string;
  /** An extra key, beside the title. */
  accessoryKey?: Pick<KeyProps, 'label' | 'icon' | 'onPress'>;
  onInsert: (text: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
  onClose: () => void;
}

function KeyRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

/** Types every printable ASCII character with the D-pad. Back closes it. */
export function TvKeyboard(props: TvKeyboardProps) {
  const { title, submitLabel, accessoryKey, onInsert, onDelete, onSubmit, onClose } = props;
  const { t } = useLocale();
  const styles = useStyles();
  const [layout, setLayout] = useState<KeyboardLayout>('lowercase');
  useBackHandler(onClose);

  function toggleLayout(target: KeyboardLayout): void {
    setLayout(layout === target ? 'lowercase' : target);
  }

  return (
    <FocusScope>
      <View style={styles.keyboard}>
        <View style={styles.header}>
          <TvText role="heading" size={48} weight="extrabold">
            {title}
          </TvText>
          <View style={styles.accessory}>{accessoryKey && <Key {...accessoryKey} />}</View>
        </View>
        <View {...LEFT_TO_RIGHT_PROPS}>
          {KEYBOARD_ROWS[layout].map((row, rowIndex) => (
            <KeyRow key={rowIndex}>
              {[...row].map((character, columnIndex) => (
                <Key
                  key={columnIndex}
                  label={character}
                  hasPreferredFocus={rowIndex === INITIAL_KEY.rowIndex && columnIndex === INITIAL_KEY.columnIndex}
                  onPress={() => onInsert(character)}
                />
              ))}
            </KeyRow>
          ))}
          <KeyRow>
            <Key
              label={t('auth.keyboard.capitals')}
              icon="arrow-up"
              tone={layout === 'uppercase' ? 'selected' : 'plain'}
              onPress={() => toggleLayout('uppercase')}
            />
            <Key
              label={t(layout === 'symbols' ? 'auth.keyboard.letters' : 'auth.keyboard.symbols')}
              text={layout === 'symbols' ? 'abc' : '#+='}
              onPress={() => toggleLayout('symbols')}
            />
            <Key label={t('auth.keyboard.space')} onPress={() => onInsert(' ')} />
            <Key label={DOMAIN_SUFFIX} onPress={() => onInsert(DOMAIN_SUFFIX)} />
            <Key label={t('auth.keyboard.delete')} icon="backspace-outline" onPress={onDelete} />
            <Key label={submitLabel} tone="primary" onPress={onSubmit} />
          </KeyRow>
        </View>
        <TvText size={28} color="textSecondary">
          {t('auth.keyboard.closeHint')}
        </TvText>
      </View>
    </FocusScope>
  );
}

const useStyles = createTvStyles({
  keyboard: { gap: 14, paddingHorizontal: 36 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  accessory: { flexDirection: 'row', width: 126, height: 84 },
  row: { flexDirection: 'row', gap: 14, marginBottom: 14 },
  key: { flex: 1, height: 84, alignItems: 'center', justifyContent: 'center' },
});
