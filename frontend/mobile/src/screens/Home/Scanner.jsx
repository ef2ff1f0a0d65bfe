import { parseScannedCode } from '@badlo/domain/scannedCodes';
import { searchQuerySchema } from '@badlo/domain/schemas/roadside';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout } from '../../components/common/Callout';
import { Fill } from '../../components/common/Row';
import {
  IDENTIFIER_INPUT_PROPS,
  TextField,
} from '../../components/common/TextField';
import { Viewfinder } from '../../components/home/Viewfinder';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function ManualEntry({ subject, cameraState, onCode, onOpenSettings }) {
  const { t } = useTranslation();
  const form = useSchemaForm(searchQuerySchema, { q: '' });
  const submitCode = form.handleSubmit(({ q }) => onCode(q));

  return (
    <ScreenLayout
      title={t('scanner.typeCode')}
      footer={
        <ActionButton label={t('scanner.useCode')} onPress={submitCode} />
      }
    >
      {cameraState !== 'skipped' && (
        <Callout
          tone="warning"
          icon="camera-off"
          message={
            cameraState === 'unavailable'
              ? t('scanner.unavailable')
              : t('scanner.denied')
          }
        >
          {cameraState === 'blocked' && (
            <ActionButton
              variant="text"
              label={t('scanner.openSettings')}
              onPress={onOpenSettings}
            />
          )}
        </Callout>
      )}
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="q"
        label={t(`scanner.labels.${subject}`)}
        onSubmitEditing={submitCode}
      />
    </ScreenLayout>
  );
}

export function Scanner({ navigation, route }) {
  const { t } = useTranslation();
  const { camera } = useRuntime().device;
  const { subject, returnTo } = route.params;
  const [cameraState, setCameraState] = useState('requesting');
  // The camera reports the same code in every frame.
  const hasReturnedRef = useRef(false);

  useEffect(() => {
    camera
      .requestPermission()
      .then(setCameraState, () => setCameraState('unavailable'));
  }, [camera]);

  function returnCode(content) {
    if (hasReturnedRef.current) return;
    hasReturnedRef.current = true;
    navigation.popTo(
      returnTo,
      { scannedCode: parseScannedCode(content) },
      { merge: true },
    );
  }

  // Closing the scanner makes the next scan check the permission afresh.
  function openSettings() {
    camera.openSettings();
    navigation.goBack();
  }

  if (cameraState !== 'requesting' && cameraState !== 'granted') {
    return (
      <ManualEntry
        subject={subject}
        cameraState={cameraState}
        onCode={returnCode}
        onOpenSettings={openSettings}
      />
    );
  }
  return (
    <ScreenLayout
      isList
      title={t('common.scan')}
      footer={
        <ActionButton
          variant="tonal"
          icon="keyboard"
          label={t('scanner.typeCode')}
          onPress={() => setCameraState('skipped')}
        />
      }
    >
      {cameraState === 'granted' ? (
        <Viewfinder
          hint={t(`scanner.hints.${subject}`)}
          onCode={returnCode}
          onError={() => setCameraState('unavailable')}
        />
      ) : (
        <Fill />
      )}
    </ScreenLayout>
  );
}
