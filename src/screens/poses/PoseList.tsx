import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { ListScreen } from '../../components/ui/ListScreen';
import { Message } from '../../components/ui/Message';
import type { PageProps } from '../../components/ui/Page';
import { Row } from '../../components/ui/Row';
import { PoseTile } from '../../components/ui/Tile';
import { Title } from '../../components/ui/Title';
import type { LibraryEntry } from '../../poses/definition';
import { searchPoses } from '../../poses/search/searchPoses';
import { PoseFacts } from './PoseFacts';
import { SearchField } from './SearchField';

const TILE_SIDE = 80;

interface Props extends PageProps {
  title: string;
  onChoose: (entry: LibraryEntry) => void;
  renderTrailing?: (entry: LibraryEntry) => ReactNode;
}

/** The searchable library, for browsing and for picking from. */
export function PoseList({ title, onChoose, renderTrailing, ...page }: Props) {
  const [query, setQuery] = useState('');
  return (
    <ListScreen
      {...page}
      header={
        <>
          <Title title={title} />
          <SearchField query={query} onChange={setQuery} />
        </>
      }
      data={searchPoses(query)}
      renderRow={(entry) => {
        const [pose] = entry.sides;
        return (
          <Row
            title={pose.name}
            leading={<PoseTile pose={pose} side={TILE_SIDE} />}
            trailing={renderTrailing?.(entry)}
            onPress={() => onChoose(entry)}
          >
            <AppText variant="caption" tone="softInk">
              {pose.sanskritName}
            </AppText>
            <PoseFacts pose={pose} />
          </Row>
        );
      }}
      empty={
        <Message
          icon="search"
          title="No poses found"
          body="Try another name, in English or Sanskrit."
        />
      }
    />
  );
}
