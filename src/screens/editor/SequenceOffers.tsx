import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { PoseTile } from '../../components/ui/Tile';
import { findPose } from '../../poses/library';
import { SEQUENCES } from '../../practice/sequences';
import { useAppSelector } from '../../store/hooks';
import type { SessionItem } from '../../store/slices/sessions';
import { describeSession } from '../sessions/describeSession';

interface Props {
  onChoose: (name: string, items: SessionItem[]) => void;
}

export function SequenceOffers({ onChoose }: Props) {
  const speed = useAppSelector((state) => state.settings.speed);
  return (
    <Section title="Or start from an outline">
      {SEQUENCES.map((sequence) => {
        const emblem = findPose(sequence.emblemId);
        const items = sequence.items.map((item) => ({ ...item, enabled: true }));
        return (
          <Row
            key={sequence.name}
            title={sequence.name}
            leading={emblem && <PoseTile pose={emblem} />}
            onPress={() => onChoose(sequence.name, items)}
          >
            <AppText variant="caption" tone="softInk">
              {describeSession({ items }, speed)}
            </AppText>
          </Row>
        );
      })}
    </Section>
  );
}
