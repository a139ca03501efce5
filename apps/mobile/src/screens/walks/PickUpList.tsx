import { formatCount } from '@dog-walker/domain/text.ts';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { HouseholdAvatar } from '../../components/dogs/HouseholdAvatar.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { formatDogNames } from '../../data/bookings/describeBooking.ts';
import { PickUpRow, type PickUp } from './PickUpRow.tsx';

interface Props {
  pickUps: readonly PickUp[];
  noun: 'pick-up' | 'drop-off';
  /** Shown beside the counts. */
  total?: ReactNode;
}

/** The households of a walk, with their alerts, entry instructions and directions. */
export function PickUpList({ pickUps, noun, total }: Props): ReactNode {
  const presentPickUps = pickUps.filter((pickUp) => !pickUp.isAbsent);
  const absentPickUps = pickUps.filter((pickUp) => pickUp.isAbsent);
  const dogCount = sumBy(presentPickUps, (pickUp) => pickUp.dogs.length);
  return (
    <>
      <SectionHeader
        title={`${formatCount(presentPickUps.length, noun)} · ${formatCount(dogCount, 'dog')}`}
        trailing={total}
      />
      {presentPickUps.length > 0 && (
        <RowGroup>
          {presentPickUps.map((pickUp) => (
            <PickUpRow key={pickUp.key} pickUp={pickUp} />
          ))}
        </RowGroup>
      )}
      {absentPickUps.length > 0 && (
        <>
          <SectionHeader title="Not today" />
          <RowGroup>
            {absentPickUps.map(({ key, client, dogs, onToggleAbsence }) => (
              <ListRow
                key={key}
                title={formatDogNames(dogs)}
                subtitle={client.name}
                leading={<HouseholdAvatar dogs={dogs} />}
                action={
                  onToggleAbsence && (
                    <TextButton
                      label="Put back"
                      accessibleLabel={`Put back ${formatDogNames(dogs)}`}
                      onPress={onToggleAbsence}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
