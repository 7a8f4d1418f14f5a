import { colors } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { bandFrom, describeThermostat, NARROW_HYSTERESIS_C, THERMOSTAT_KEYS } from '../../motor/rules/thermostat';
import { acceptedValues } from '../../services/drafts/Drafts';
import { isCurrent, isReady, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { SaveRow } from '../common/SaveBar';
import { BandGauge } from './BandGauge';
import { Stepper } from './Stepper';
import { TemperatureTrace } from './TemperatureTrace';

/** @param caution what saving the edits would start */
export function Thermostat({ caution }: { caution: string | null }) {
  const drafts = useDrafts();
  const draft = useDraftState((all) => all.thermostat);
  const saved = {
    setpointC: useLive((state) => state.environment?.setpointC ?? null),
    hysteresisC: useLive((state) => state.environment?.hysteresisC ?? null),
  };
  const offered = {
    setpointC: useLive((state) => offers(state, 'setpointC')),
    hysteresisC: useLive((state) => offers(state, 'hysteresisC')),
  };
  const current = useLive((state) => isCurrent(state, 'environment'));
  const ready = useLive(isReady);

  // Blue is what the motor has not reported: an edit, or a saved value that it has yet to confirm.
  const unreported = { ...acceptedValues(draft), ...draft.edits };
  const isEdited = Object.keys(unreported).length > 0;
  const values = { ...saved, ...unreported };
  const band = bandFrom(values);
  const savedBand = bandFrom(saved);
  const steppers = THERMOSTAT_KEYS.filter((key) => offered[key]);
  const savedInk = current ? colors.text : colors.outdated;

  return (
    <>
      {steppers.map((key) => (
        <Stepper
          key={key}
          setting={key}
          value={values[key]}
          color={key in unreported ? colors.blue : savedInk}
          disabled={!ready || draft.isSaving}
          onChange={(value) => drafts.edit('thermostat', { [key]: value })}
        />
      ))}

      {/* All that comes and goes is below the steppers, so that they stay under a held finger. */}
      <AppText variant="strong" color={isEdited ? colors.blue : savedInk} testID="thermostat-summary">
        {describeThermostat(values)}
      </AppText>
      {(steppers.length > 0 || draft.result) && (
        <SaveRow subject="thermostat" caution={caution} onSave={() => drafts.save('thermostat', draft.edits)} />
      )}
      {band && <BandGauge band={band} setpointC={values.setpointC} savedBand={isEdited ? savedBand : null} />}
      {(values.hysteresisC ?? Infinity) <= NARROW_HYSTERESIS_C && (
        <AppText variant="note">A gap this small runs the motor often, which uses more battery.</AppText>
      )}
      <TemperatureTrace opensAtC={savedBand?.opensAtC} closesAtC={savedBand?.closesAtC} />
    </>
  );
}
