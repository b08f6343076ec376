import { AppText } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { formatCardNumber } from '@/lib/format';

/** The digits under a large barcode, in groups of four, for staff to type if the scan fails. */
export default function BarcodeDigits({ digits }: { digits: string }) {
  return (
    <AppText
      variant="bodyStrong"
      maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      className="text-center"
      style={{ letterSpacing: 1.2 }}
    >
      {formatCardNumber(digits)}
    </AppText>
  );
}
