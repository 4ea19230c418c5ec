// Explains a denied or failed camera, and offers the other ways to read a code.
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Page } from '../../components/Page.js';
import { StatusPanel } from '../../components/StatusPanel.js';
import { useServices } from '../../contexts/CoreContext.js';
import { useAction } from '../../hooks/useAction.js';

export function CameraUnavailable({ reason, sources, children }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const [openSettings] = useAction(systemSettings.open);

  return (
    <Page title={t('scanner.title')}>
      {children}
      <StatusPanel
        icon="camera-outline"
        tone="caution"
        title={t(`scanner.${reason}.title`)}
        message={t(`scanner.${reason}.message`)}
      >
        {reason === 'denied' && <Button label={t('scanner.openSettings')} onPress={openSettings} />}
        <Button
          variant="tinted"
          icon="images-outline"
          label={t('scanner.photo')}
          onPress={sources.readPhotos}
        />
        <Button
          variant="tinted"
          icon="clipboard-outline"
          label={t('scanner.paste')}
          onPress={sources.readClipboard}
        />
      </StatusPanel>
    </Page>
  );
}
