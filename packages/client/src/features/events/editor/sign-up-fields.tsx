import { NO_SHOW_PERIOD_DAYS } from '@turnout/domain/events/draw.ts';
import { formatQuantity } from '@turnout/domain/units/count.ts';
import { union } from 'es-toolkit/array/union';
import type { Option } from '../../../ui/controls/option.ts';
import { SwitchRow } from '../../../ui/controls/switch-row.tsx';
import { withForm } from '../../../ui/form/use-app-form.ts';
import { eventFormOptions } from './form-options.ts';

const HOURS_PER_DAY = 24;
const DEFAULT_LEAD_HOURS = 3 * HOURS_PER_DAY;
const LEAD_HOUR_CHOICES = [1, 2, 3, 5, 7, 14].map((dayCount) => dayCount * HOURS_PER_DAY);
const WINDOW_HOUR_CHOICES = [null, 1, 3, 12, 24, 48];

const DRAW_HINT = `Everyone who asks in that time is drawn by lot. In a series or a community, those who missed out last time go first, and no-shows of the past ${NO_SHOW_PERIOD_DAYS} days last.`;

export const SignUpFields = withForm({
  ...eventFormOptions,
  render: function Render({ form }) {
    function setIsScheduled(isScheduled: boolean): void {
      form.setFieldValue('drawWindowHours', null);
      form.setFieldValue('signUpLeadHours', isScheduled ? DEFAULT_LEAD_HOURS : null);
    }

    const scheduleFields = (
      <>
        <form.AppField name="signUpLeadHours">
          {(field) => (
            <field.ChoiceField
              label="How long before each date"
              options={toOptions(LEAD_HOUR_CHOICES, field.state.value)}
            />
          )}
        </form.AppField>
        <form.AppField name="drawWindowHours">
          {(field) => (
            <field.ChoiceField
              label="Fair turns: draw the spots after"
              options={toOptions(WINDOW_HOUR_CHOICES, field.state.value)}
              hint={DRAW_HINT}
            />
          )}
        </form.AppField>
      </>
    );

    return (
      <form.Subscribe selector={({ values }) => values.signUpLeadHours !== null}>
        {(isScheduled) => (
          <>
            <SwitchRow
              label="Open sign-up at a set time"
              hint="With fair turns, if it fills up fast."
              value={isScheduled}
              onChange={setIsScheduled}
            />
            {isScheduled && scheduleFields}
          </>
        )}
      </form.Subscribe>
    );
  },
});

/** The API accepts any number of hours, so `currentHours` may be none of the `choices`. */
function toOptions(
  choices: (number | null)[],
  currentHours: number | null,
): Option<number | null>[] {
  return union(choices, [currentHours]).map((hours) => ({
    value: hours,
    label: hours === null ? 'No draw' : formatHours(hours),
  }));
}

function formatHours(hours: number): string {
  return hours % HOURS_PER_DAY === 0
    ? formatQuantity(hours / HOURS_PER_DAY, 'day')
    : formatQuantity(hours, 'hour');
}
