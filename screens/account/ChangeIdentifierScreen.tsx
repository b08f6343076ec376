import { useState } from 'react';

import IdentifierCodeStep from '@/components/account/IdentifierCodeStep';
import NewIdentifierStep, { type SentCodes } from '@/components/account/NewIdentifierStep';
import { useSendCode } from '@/hooks/signIn/useSendCode';
import type { RootScreenProps } from '@/types/navigation';

export default function ChangeIdentifierScreen({ route }: RootScreenProps<'ChangeIdentifier'>) {
  const sendCode = useSendCode();
  const [sentCodes, setSentCodes] = useState<SentCodes | null>(null);
  return sentCodes ? (
    <IdentifierCodeStep sentCodes={sentCodes} onSentCodesChange={setSentCodes} />
  ) : (
    <NewIdentifierStep kind={route.params.kind} sendCode={sendCode} onCodesSent={setSentCodes} />
  );
}
