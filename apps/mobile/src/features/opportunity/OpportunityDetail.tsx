import { links, type Opportunity } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Headline } from '@/components/ui/Headline';
import { IconText } from '@/components/ui/IconText';
import { KeyValue } from '@/components/ui/KeyValue';
import { Notice } from '@/components/ui/Notice';
import { PartnerName } from '@/components/ui/PartnerName';
import { TagPill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { radii } from '@/constants/tokens';
import { CheckInButton } from '@/features/check-in/CheckInButton';
import { ReportForm } from '@/features/report/ReportForm';
import { formatDate, formatVenueTime, plural } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useMe } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { InterestLine } from './InterestLine';
import { OpportunityCover } from './OpportunityCover';
import { setInterest } from './setInterest';
import { invitesInterest, ownTagsFirst, phaseOf } from './standing';
import { VenueCard } from './VenueCard';

interface Props {
  opportunity: Opportunity;
}

export function OpportunityDetail({ opportunity }: Props) {
  const { id, title, partner, tags, friendsInterested } = opportunity;
  const now = useNow(MINUTE_MS);
  const ownTags = useMe()?.interestTags ?? [];
  const [reporting, setReporting] = useState(false);
  const phase = phaseOf(opportunity, now);
  const interested = opportunity.mySwipe === 'interest';
  const time = formatVenueTime(opportunity, now);
  // Pinned, its notices and buttons would fill a small screen at large text.
  const cramped = useCramped();
  const checkIn = phase !== 'cancelled' && (
    <CheckInButton opportunity={opportunity} />
  );

  return (
    <Screen
      title="Opportunity"
      onRefresh={() => refresh('opportunities')}
      footer={!cramped && checkIn}
    >
      {phase === 'cancelled' && (
        <Notice
          accent="red"
          title="Cancelled"
          message={`${partner.name} called this off, so it has left your calendar.`}
        />
      )}
      <OpportunityCover
        opportunity={opportunity}
        iconSize={64}
        style={styles.cover}
      />
      <Stack gap="sm">
        <Inline wrap>
          {ownTagsFirst(tags, ownTags).map((tag) => (
            <TagPill key={tag} tag={tag} />
          ))}
        </Inline>
        <Headline variant="title">{title}</Headline>
        <PartnerName partner={partner} />
        <IconText icon="clock" color={phase === 'onNow' ? 'green' : undefined}>
          {phase === 'onNow' ? `On now · ${time}` : time}
        </IconText>
      </Stack>

      {cramped && checkIn}

      {invitesInterest(opportunity, now) && (
        <Stack>
          <InterestLine opportunity={opportunity} />
          <Button
            icon={interested ? 'x' : 'heart'}
            label={interested ? 'Remove interest' : "I'm interested"}
            variant={interested || phase === 'onNow' ? 'secondary' : 'primary'}
            onPress={() => setInterest(id, !interested)}
          />
        </Stack>
      )}
      <Stack gap="sm">
        <GroupLabel>About</GroupLabel>
        <Text variant="large" color="secondary" selectable>
          {opportunity.description}
        </Text>
      </Stack>
      <Facts opportunity={opportunity} />
      <Stack gap="sm">
        <GroupLabel>Where</GroupLabel>
        <VenueCard opportunity={opportunity} />
      </Stack>
      {friendsInterested.length > 0 && (
        <Group label="Friends who are interested">
          {friendsInterested.map((friend) => (
            <Row
              key={friend.id}
              left={<Avatar person={friend} />}
              title={friend.displayName}
              subtitle={`@${friend.handle}`}
              onPress={() => router.push(links.friend(friend.id))}
            />
          ))}
        </Group>
      )}
      <Button
        variant="quiet"
        icon="flag"
        label="Report this opportunity"
        onPress={() => setReporting(true)}
      />
      <ReportForm
        open={reporting}
        onClose={() => setReporting(false)}
        opportunityId={id}
      />
    </Screen>
  );
}

function Facts({ opportunity }: Props) {
  const { startAt, timeZone, capacity, serviceHours } = opportunity;
  return (
    <Card>
      <KeyValue label="Date" value={formatDate(startAt, timeZone)} />
      <KeyValue
        label="Service hours"
        value={serviceHours > 0 ? plural(serviceHours, 'hour') : 'None'}
      />
      <KeyValue
        label="Capacity"
        value={capacity === null ? 'No limit' : plural(capacity, 'place')}
      />
      {capacity !== null && (
        <Text variant="small" color="muted">
          Showing interest doesn’t book a place.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, borderRadius: radii.card },
});
