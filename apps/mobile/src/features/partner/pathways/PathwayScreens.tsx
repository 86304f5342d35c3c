import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { ownPathways } from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { paths } from '@/features/staff/paths';
import { RemoteList } from '@/features/staff/RemoteList';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { plural } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { OwnRecord } from '../OwnRecord';
import { RecordCard } from '../RecordCard';
import { RecordListScreen } from '../RecordListScreen';
import { isTakenDown } from '../standing';

export function OwnPathwaysScreen() {
  const pages = useRemotePages('pathways', ownPathways.list);
  return (
    <RecordListScreen
      title="Pathways"
      add={{ label: 'New pathway', to: paths.newPathway }}
    >
      <RemoteList
        spaced
        pages={pages}
        empty={{
          icon: 'map',
          title: 'No pathways yet',
          message: 'Tap + to set out milestones that members work through.',
        }}
      >
        {(pathway) => (
          <RecordCard
            record={pathway}
            summary={plural(pathway.milestones.length, 'milestone')}
            to={links.ownPathway(pathway.id)}
          />
        )}
      </RemoteList>
    </RecordListScreen>
  );
}

export function OwnPathwayScreen() {
  const remote = useRecord(ownPathways.read);
  return (
    <RemoteScreen
      title="Pathway"
      remote={remote}
      footer={(pathway) =>
        !isTakenDown(pathway) && (
          <Button
            label="Edit"
            onPress={() => router.push(paths.editPathway(pathway.id))}
          />
        )
      }
    >
      {(pathway) => (
        <OwnRecord
          reload={remote.reload}
          shown={{ kind: 'pathway', id: pathway.id, content: pathway }}
          standing={pathway}
        />
      )}
    </RemoteScreen>
  );
}
