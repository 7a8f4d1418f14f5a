import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { AlertSpeech } from './Announcement';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { ButtonRow } from './Button';

const ICONS: Record<Tone, IconName> = {
  plain: 'information-outline',
  active: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline',
};

interface Props extends Pick<ViewProps, 'style' | 'testID' | 'role'> {
  tone: Tone;
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

/** Something to know, and perhaps something to do about it. */
export function Callout({ tone, title, detail, icon = ICONS[tone], children, style, ...view }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: tint }, style]} {...view}>
      <View style={styles.message}>
        <AppIcon name={icon} color={ink} size={22} />
        <View style={styles.words}>
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="note" color={colors.text}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {view.role === 'alert' && <AlertSpeech text={detail ? `${title}. ${detail}` : title} />}
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: 10, borderRadius: sizes.corner },
  message: { flexDirection: 'row', gap: 8 },
  words: { flex: 1, gap: 2, paddingTop: 1 },
});
