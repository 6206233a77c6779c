import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { space } from '../../theme';
import { Page, scrollerProps, type PageProps } from './Page';
import { Title } from './Title';

interface Props extends PageProps {
  title?: string;
  subtitle?: string;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

export function Screen({ title, subtitle, scrollRef, children, ...page }: Props) {
  return (
    <Page {...page}>
      <Animated.ScrollView
        {...scrollerProps}
        ref={scrollRef}
        contentContainerStyle={[scrollerProps.contentContainerStyle, styles.content]}
      >
        {title !== undefined && <Title title={title} subtitle={subtitle} />}
        {children}
      </Animated.ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
