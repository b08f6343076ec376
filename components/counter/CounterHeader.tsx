import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/shared';
import ConsoleHeader from '@/components/staff/ConsoleHeader';
import type { ScannerMode } from '@/hooks/counter/useScannerMode';

export default function CounterHeader({ scannerMode }: { scannerMode: ScannerMode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isKeyboardMode, chooseCamera, chooseKeyboard } = scannerMode;
  return (
    <ConsoleHeader
      title={t('counter.title')}
      actions={
        <>
          <Button
            variant="outline"
            size="pill"
            icon={isKeyboardMode ? 'camera' : 'edit-3'}
            label={t(`counter.scanner.${isKeyboardMode ? 'useCamera' : 'useKeyboard'}`)}
            onPress={isKeyboardMode ? chooseCamera : chooseKeyboard}
          />
          <IconButton
            icon="file-text"
            label={t('counter.history.title')}
            onPress={() => navigation.navigate('StoreReceipts')}
          />
        </>
      }
    />
  );
}
