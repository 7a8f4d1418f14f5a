import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useDrafts } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { bandFrom } from '../../motor/rules/situation';
import { describeThermostat, NARROW_HYSTERESIS_C, THERMOSTAT_KEYS } from '../../motor/rules/thermostat';
import { DASH } from '../../motor/wording/format';
import { hasEdits } from '../../services/drafts/Drafts';
import { isCurrent, isReady, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { IdleSaveButton } from '../common/SaveBar';
import { BandGauge } from './BandGauge';
import { Stepper } from './Stepper';
import { TemperatureTrace } from './TemperatureTrace';
import { useEditedThermostat } from './useEditedThermostat';

export function Thermostat() {
  const drafts = useDrafts();
  const { saved, draft, values } = useEditedThermostat();
  const offered = {
    setpointC: useLive((state) => offers(state, 'setpointC')),
    hysteresisC: useLive((state) => offers(state, 'hysteresisC')),
  };
  const isReported = useLive((state) => state.environment !== null);
  const current = useLive((state) => isCurrent(state, 'environment'));
  const scheduled = useLive((state) => state.schedule?.enabled === true);
  const ready = useLive(isReady);

  const isDraft = hasEdits(draft);
  const band = bandFrom(values);
  const savedBand = bandFrom(saved);
  const steppers = THERMOSTAT_KEYS.filter((key) => offered[key]);

  return (
    <>
      {steppers.map((key) => (
        <Stepper
          key={key}
          setting={key}
          value={values[key]}
          color={key in draft.edits ? colors.blue : current ? colors.text : colors.outdated}
          disabled={!ready || draft.isSaving}
          onChange={(value) => drafts.edit('thermostat', { [key]: value })}
        />
      ))}

      {/* All that comes and goes is below the steppers, so that they stay under a held finger. */}
      {band && <BandGauge band={band} setpointC={values.setpointC} savedBand={isDraft ? savedBand : null} />}
      <View style={styles.line}>
        <AppText
          variant="strong"
          color={isDraft ? colors.blue : current ? colors.text : colors.outdated}
          testID="thermostat-summary"
          style={styles.summary}
        >
          {isReported ? `${isDraft ? 'After saving: ' : ''}${describeThermostat(values)}` : DASH}
        </AppText>
        {steppers.length > 0 && <IdleSaveButton subject="thermostat" />}
      </View>
      {isDraft && (
        <AppText variant="note" testID="thermostat-saved">
          {current ? 'On the motor now' : 'Last reported'}: {describeThermostat(saved)}
        </AppText>
      )}
      {(values.hysteresisC ?? Infinity) <= NARROW_HYSTERESIS_C && (
        <AppText variant="note" color={colors.amberText}>
          So narrow a band runs the motor often, which costs battery.
        </AppText>
      )}
      {scheduled && <AppText variant="note">The schedule is on, and wins over temperature at its times.</AppText>}
      <TemperatureTrace opensAtC={savedBand?.opensAtC} closesAtC={savedBand?.closesAtC} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    minHeight: sizes.target,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
});
