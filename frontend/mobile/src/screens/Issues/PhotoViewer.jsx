import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IssuePhoto } from '../../components/issue/IssuePhoto';
import { ScreenLayout } from '../../components/layout/ScreenLayout';

export function PhotoViewer({ route }) {
  const { colors } = useTheme();
  const { photo, label } = route.params;

  return (
    <ScreenLayout isList title={label}>
      <IssuePhoto
        photo={photo}
        label={label}
        resizeMode="contain"
        style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
