import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, usePalette } from '../../theme';
import { PoseFigure } from '../figure/PoseFigure';
import { Icon, type IconName } from './Icon';

/** Keeps the floor line clear of the tile's round corners. */
const FIGURE_SHARE = 0.8;

export function Tile({
  side = size.tile,
  children,
}: {
  side?: number;
  children: ReactNode;
}) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        { minWidth: side, minHeight: side, backgroundColor: palette.tint },
      ]}
    >
      {children}
    </View>
  );
}

export function PoseTile({
  side = size.tile,
  ...figure
}: Pick<ComponentProps<typeof PoseFigure>, 'pose' | 'form'> & {
  side?: number;
}) {
  const palette = usePalette();
  return (
    <Tile side={side}>
      <PoseFigure {...figure} size={side * FIGURE_SHARE} color={palette.primary} />
    </Tile>
  );
}

export function IconTile({ icon }: { icon: IconName }) {
  const palette = usePalette();
  return (
    <Tile side={size.target}>
      <Icon name={icon} color={palette.primary} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
