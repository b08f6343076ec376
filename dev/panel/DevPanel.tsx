import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { ScrollView } from 'react-native';

import type { DeviceServices } from '@/lib/device/types';

import { advanceOrder, fetchLatestMessage, fetchTestCards, signInAs } from '../devApi';
import { restartApp } from '../devStore';
import { IS_BROWSER } from '../environment';
import { PanelButton, PanelSection, PanelText } from './PanelControls';
import StandInSwitches from './StandInSwitches';

const TEST_LOGINS = ['member', 'friend', 'staff', 'operator'];

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 2_000 },
    mutations: { networkMode: 'always' },
  },
});

function describeError(error: Error): string {
  return (isAxiosError(error) && error.response?.data?.message) || error.message;
}

export default function DevPanel({ services: { secureStorage } }: { services: DeviceServices }) {
  const message = useQuery(
    { queryKey: ['message'], queryFn: async () => (await fetchLatestMessage()) ?? 'None yet' },
    queryClient,
  );
  const testCards = useQuery({ queryKey: ['testCards'], queryFn: fetchTestCards }, queryClient);
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() }, queryClient);
  const error = action.error ?? message.error;

  return (
    <ScrollView className="bg-ink" contentContainerClassName="gap-4 p-4">
      {error && <PanelText>Dev server: {describeError(error)}</PanelText>}
      <PanelSection title="Sign in as">
        {TEST_LOGINS.map((name) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() =>
              action.mutate(() => signInAs(secureStorage, `${name}@example.com`).then(restartApp))
            }
          />
        ))}
      </PanelSection>
      <PanelSection title="Actions">
        <PanelButton
          label="Advance my order"
          onPress={() => action.mutate(() => advanceOrder(secureStorage))}
        />
        <PanelButton label="Restart the app" onPress={restartApp} />
      </PanelSection>
      <PanelSection title="Latest SMS or mail">
        <PanelText>{message.data}</PanelText>
      </PanelSection>
      <PanelSection title="Unregistered physical cards">
        {testCards.data?.map(({ number, pin, balance, isSold }) => (
          <PanelText
            key={number}
          >{`${number}  PIN ${pin}  ${isSold ? `₩${balance}` : 'unsold'}`}</PanelText>
        ))}
      </PanelSection>
      {IS_BROWSER && <StandInSwitches />}
    </ScrollView>
  );
}
