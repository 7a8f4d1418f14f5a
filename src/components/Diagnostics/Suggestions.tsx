import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { View } from 'react-native';

import type { TabRoutes } from '../../constants/routes';
import { colors } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { CONTROL_LABELS, formatSetting } from '../../motor/wording/controls';
import { offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Row, Section } from '../common/Section';

/** Settings that fit the measured runs. Nothing reaches the motor until it is saved in Config. */
export function Suggestions() {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const drafts = useDrafts();
  const isSaving = useDraftState((state) => state.config.isSaving);
  const all = useHistory((history) => history.suggestions);
  const config = useLive((state) => state.config);
  const settable = useLive((state) => all.flatMap(({ field }) => (offers(state, field) ? field : [])).join());
  const suggestions = all.filter(({ field }) => settable.includes(field));
  const changes = suggestions.filter(({ field, value }) => config?.[field] !== value);
  if (suggestions.length === 0) return null;

  const carry = () => {
    if (drafts.proposeConfig(Object.fromEntries(changes.map(({ field, value }) => [field, value])))) {
      navigation.navigate('Config');
    }
  };
  return (
    <Section title="Suggested settings">
      {suggestions.map(({ field, value, reason }) => {
        const isSet = config?.[field] === value;
        return (
          <View key={field} testID={`suggestion-${field}`}>
            <Row label={CONTROL_LABELS[field]}>
              <AppText variant="number" color={isSet ? colors.text : colors.blue}>
                {formatSetting(field, value)}
              </AppText>
            </Row>
            <AppText variant="note">
              {isSet ? 'Already set' : `Now ${formatSetting(field, config?.[field])}`}. {reason}
            </AppText>
          </View>
        );
      })}
      {changes.length > 0 && (
        <ButtonRow>
          <Button title="Use in Config" look="filled" disabled={isSaving || config === null} onPress={carry} />
        </ButtonRow>
      )}
    </Section>
  );
}
