import { colors } from '../../constants/theme';
import { useDraft } from '../../hooks/useDraft';
import { useLive } from '../../hooks/useLive';
import { celsius, DASH } from '../../motor/format';
import { describeBand } from '../../motor/outlook';
import { bandOf, NARROW_HYSTERESIS_C, type TemperatureBand } from '../../motor/thermostat';
import { ambientOf, isLinkUp, isReady, offers, type LiveState } from '../../services/live/state';
import { Reading } from '../common/Reading';
import { SaveBar } from '../common/SaveBar';
import { Row } from '../common/Section';
import { AppText } from '../common/AppText';
import { AutoOffNotice } from './AutoOffNotice';
import { BandGauge } from './BandGauge';
import { Outlook } from './Outlook';
import { Stepper } from './Stepper';
import { TemperatureTrace } from './TemperatureTrace';

const KEYS = ['setpointC', 'hysteresisC'] as const;

const bandFrom = ({ setpointC, hysteresisC }: Record<(typeof KEYS)[number], number | null>): TemperatureBand | null =>
  setpointC === null || hysteresisC === null ? null : bandOf({ setpointC, hysteresisC });

function ambientText(state: LiveState): string {
  if (!state.environment) return DASH;
  const ambientC = ambientOf(state);
  return ambientC === null ? 'No reading' : celsius(ambientC);
}

export function Thermostat() {
  const held = {
    setpointC: useLive((state) => state.environment?.setpointC ?? null),
    hysteresisC: useLive((state) => state.environment?.hysteresisC ?? null),
  };
  const offered = {
    setpointC: useLive((state) => offers(state, 'setpointC')),
    hysteresisC: useLive((state) => offers(state, 'hysteresisC')),
  };
  const reported = useLive((state) => state.environment !== null);
  const scheduled = useLive((state) => state.schedule?.enabled === true);
  const ready = useLive(isReady);
  const linkUp = useLive(isLinkUp);
  const draft = useDraft('thermostat', held);

  const isDraft = draft.editedKeys.length > 0;
  const band = bandFrom(draft.values);
  const savedBand = bandFrom(held);
  const steppers = KEYS.filter((key) => offered[key]);

  return (
    <>
      <Row label="Ambient">
        <Reading channel="environment" variant="bigNumber" testID="ambient-value" select={ambientText} />
      </Row>
      {band && <BandGauge band={band} setpointC={draft.values.setpointC} savedBand={isDraft ? savedBand : null} />}
      <AppText variant="strong" color={linkUp ? colors.text : colors.outdated} testID="thermostat-summary">
        {band ? describeBand(band) : reported ? 'The motor does not report where it opens and closes' : DASH}
      </AppText>
      {steppers.map((key) => (
        <Stepper
          key={key}
          setting={key}
          value={draft.values[key]}
          edited={key in draft.changes}
          disabled={!ready || draft.saving}
          onChange={(value) => draft.edit({ [key]: value })}
        />
      ))}

      {/* All that comes and goes is below the steppers, so that they stay under a held finger. */}
      {band && linkUp && <Outlook band={band} isDraft={isDraft} />}
      {isDraft && savedBand && (
        <AppText variant="note" testID="thermostat-saved">
          On the motor now: {describeBand(savedBand)}
        </AppText>
      )}
      {(draft.values.hysteresisC ?? Infinity) <= NARROW_HYSTERESIS_C && (
        <AppText variant="note" color={colors.amberText}>
          So narrow a band runs the motor often, which costs battery.
        </AppText>
      )}
      {scheduled && <AppText variant="note">The schedule is on, and wins over temperature at its times.</AppText>}
      {steppers.length > 0 && (
        <SaveBar
          {...draft}
          subject="thermostat"
          isValid={reported}
          onSave={() => draft.save((settings) => settings.saveThermostat(draft.changes))}
          onDiscard={draft.discard}
        />
      )}
      <AutoOffNotice />
      <TemperatureTrace opensAtC={savedBand?.opensAtC} closesAtC={savedBand?.closesAtC} />
    </>
  );
}
