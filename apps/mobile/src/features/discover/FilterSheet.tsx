import { TAGS, type DiscoverFilter } from '@yvo/contract';
import { CARDS_KEPT_OFFLINE, MINUTE_MS } from '@yvo/rules';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import {
  ChoiceChips,
  MultiChoiceChips,
  type Choice,
} from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { tagStyles } from '@/constants/tags';
import { useLocate } from '@/features/check-in/useLocate';
import { plural } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useMe } from '@/stores/mirror';
import { useOpportunities } from '@/stores/opportunities';
import { useSaved } from '@/stores/saved';
import { countChoices, FILTERS, type When } from './filters';
import type { selectMatches } from './selectors';
import { changeFilters, clearFilters } from './useFilter';

const WHEN: Choice<When>[] = [
  { value: 'any', label: 'Any time' },
  { value: 'today', label: 'Today' },
  { value: 'weekend', label: 'This weekend' },
  { value: 'week', label: 'Next 7 days' },
];
const DISTANCES_KM = [2, 5, 10, 25];
const TAG_CHOICES = TAGS.map((value) => ({
  value,
  label: tagStyles[value].label,
}));

interface Props {
  filter: DiscoverFilter;
  /** Picks the rows that the view behind the sheet shows. */
  select: typeof selectMatches;
  onClose: () => void;
}

export function FilterSheet({ open, ...props }: Props & { open: boolean }) {
  const { locate, sheet } = useLocate();
  async function setNearMe(on: boolean) {
    await changeFilters({ nearMe: on && (await locate()) !== null });
  }
  return (
    <>
      <Sheet open={open} title="Filters" hideTitle onClose={props.onClose}>
        <Choices {...props} onNearMe={setNearMe} />
      </Sheet>
      {sheet}
    </>
  );
}

function Choices({
  filter,
  select,
  onClose,
  onNearMe,
}: Props & { onNearMe: (on: boolean) => unknown }) {
  const chosen = useSaved(FILTERS);
  const me = useMe();
  const count = select(
    useOpportunities(),
    me,
    filter,
    useNow(MINUTE_MS),
  ).length;
  // The mirror holds only so many, and there may be more behind them.
  const matches =
    count > CARDS_KEPT_OFFLINE
      ? `${CARDS_KEPT_OFFLINE}+ matches`
      : plural(count, 'match', 'matches');
  const radiusKm = me?.radiusKm ?? 0;
  const distances = [
    ...DISTANCES_KM.filter((km) => km < radiusKm || km === chosen.withinKm).map(
      (km) => ({
        value: km,
        label: `${km} km`,
      }),
    ),
    { value: null, label: `All ${radiusKm} km` },
  ];

  return (
    <>
      <Inline between>
        <Text role="heading" aria-level={2} variant="heading">
          Filters
        </Text>
        <Text aria-live="polite" color="amber" strong>
          {matches}
        </Text>
      </Inline>
      <FieldFrame label="When">
        <ChoiceChips
          label="When"
          choices={WHEN}
          value={chosen.when}
          onChange={(when) => changeFilters({ when })}
        />
      </FieldFrame>
      <FieldFrame
        label={filter.near ? 'Distance from you' : 'Distance from home'}
      >
        <ChoiceChips<number | null>
          label="Distance"
          choices={distances}
          value={chosen.withinKm}
          onChange={(withinKm) => changeFilters({ withinKm })}
        />
      </FieldFrame>
      <Stack gap="xs">
        <SwitchRow
          icon="navigation"
          accent="blue"
          title="Near me"
          subtitle="Look around where you are now"
          value={filter.near !== undefined}
          onChange={onNearMe}
        />
        <SwitchRow
          icon="award"
          accent="gold"
          title="Counts as service hours"
          value={chosen.serviceOnly}
          onChange={(serviceOnly) => changeFilters({ serviceOnly })}
        />
      </Stack>
      <FieldFrame label="Tags">
        <MultiChoiceChips
          label="Tags"
          choices={TAG_CHOICES}
          values={chosen.tags}
          onChange={(tags) => changeFilters({ tags })}
        />
      </FieldFrame>
      <Inline>
        <Button
          variant="secondary"
          label="Clear"
          spokenLabel="Clear all filters"
          disabled={countChoices(filter) === 0}
          onPress={clearFilters}
        />
        <Button
          label={count > 0 ? `Show ${matches}` : 'Done'}
          onPress={onClose}
          style={styles.wide}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
