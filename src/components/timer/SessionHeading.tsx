import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../types/entities';
import { AppText } from '../common/AppText';

/** The longest subject that fits one line of the display size on a 320 dp screen. */
const MAX_DISPLAY_LENGTH = 10;

export function SessionHeading({ session }: { session: Session }): ReactElement {
  const variant = session.subjectName.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={variant} isCentered isCompact>
        {session.subjectName}
      </AppText>
      {session.label !== '' && (
        <AppText color="textSecondary" isCentered isCompact>
          {session.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignSelf: 'stretch' } });
