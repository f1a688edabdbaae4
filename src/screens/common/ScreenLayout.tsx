import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '../../components/common/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/common/ScreenHeader';
import { WriteErrorNote } from './WriteErrorNote';

/** The frame of every navigated screen: insets, header and the write-failure note. */
export function ScreenLayout({
  hasTabBar,
  footer,
  children,
  ...headerProps
}: ScreenProps & ScreenHeaderProps): ReactElement {
  return (
    <Screen hasTabBar={hasTabBar} footer={footer}>
      <ScreenHeader {...headerProps} />
      <WriteErrorNote />
      {children}
    </Screen>
  );
}
