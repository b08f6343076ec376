import { View } from 'react-native';

import { createNumeralStyle } from '@/constants/typography';
import { useColorSchemeName } from '@/hooks/shared/useColorTokens';

import AppText from './AppText';
import Artwork from './Artwork';

interface WordmarkProps {
  fontSize?: number;
  /** For use on artwork. */
  isWhite?: boolean;
}

export default function Wordmark({ fontSize = 21, isWhite = false }: WordmarkProps) {
  const isDarkScheme = useColorSchemeName() === 'dark';
  return (
    <View
      className="flex-row items-center"
      style={{ gap: fontSize * 0.1, marginLeft: fontSize * -0.2 }}
    >
      <Artwork name={isWhite || isDarkScheme ? 'logoWhite' : 'logo'} width={fontSize * 1.5} />
      <AppText
        color={isWhite ? 'white' : 'text'}
        allowFontScaling={false}
        style={createNumeralStyle(fontSize)}
      >
        Hanjan
      </AppText>
    </View>
  );
}
