import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { spacing } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { selectOutboxItems } from '../../store/slices/offline';
import { selectStaff } from '../../store/slices/session';
import { Callout } from '../common/Callout';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconAction } from '../common/IconAction';
import { Fill, Row } from '../common/Row';
import { BrandMark } from '../layout/BrandMark';
import { LanguageButton } from '../layout/LanguageButton';

/** Who is signed in, with the language switch and sign-out. */
export function StaffHeading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { session } = useRuntime();
  const staff = useSelector(selectStaff);
  const unsentCount = useSelector(selectOutboxItems).length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.heading}>
      <Row style={styles.toolbar}>
        <Fill>
          <BrandMark size={36} />
        </Fill>
        <LanguageButton />
        <IconAction
          icon="logout"
          label={t('access.signOut')}
          color={colors.onPrimary}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <Text
        variant="headlineSmall"
        role="heading"
        style={{ color: colors.onPrimary }}
      >
        {staff.name}
      </Text>
      <Text
        style={{ color: colors.onPrimaryMuted }}
      >{`${t(`roles.${staff.role}`)} · ${staff.zoneName}`}</Text>

      {isConfirming && (
        <ConfirmSheet
          title={t('access.signOutQuestion')}
          message={t('access.signOutEffect')}
          confirmLabel={t('access.signOut')}
          onConfirm={session.signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Callout
              tone="warning"
              message={t('access.unsentKept', { count: unsentCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
  toolbar: { columnGap: spacing.xs, paddingBottom: spacing.sm },
});
