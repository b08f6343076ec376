import { View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import ScaleIn from './ScaleIn';

interface TimelineStep {
  title: string;
  description?: string;
  time?: string;
  state: 'done' | 'current' | 'pending' | 'failed';
  /** Drawn while the step is current. */
  icon?: IconName;
}

const STATE_STYLES = {
  done: { node: 'bg-primary-soft', icon: 'check', iconColor: 'onPrimarySoft', text: 'text' },
  current: { node: 'bg-primary', icon: 'check', iconColor: 'onPrimary', text: 'primary' },
  pending: { node: 'border-2 border-border', icon: null, iconColor: 'text', text: 'textMuted' },
  failed: { node: 'bg-danger-soft', icon: 'x', iconColor: 'danger', text: 'danger' },
} as const;

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const appearance = STATE_STYLES[step.state];
  const isCurrent = step.state === 'current';
  const icon = (isCurrent && step.icon) || appearance.icon;
  const node = (
    <View className={`h-7 w-7 items-center justify-center rounded-full ${appearance.node}`}>
      {icon && <Icon name={icon} size={14} color={appearance.iconColor} />}
    </View>
  );
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        {isCurrent && (
          <View className="absolute -top-[5px] h-[38px] w-[38px] rounded-full bg-primary-soft" />
        )}
        {isCurrent ? <ScaleIn>{node}</ScaleIn> : node}
        {!isLast && (
          <View
            className={`my-1 min-h-2.5 w-0.5 flex-1 rounded-full ${step.state === 'done' ? 'bg-primary' : 'bg-border'}`}
          />
        )}
      </View>
      <View className={`flex-1 pt-[3px] ${isLast ? '' : 'pb-3.5'}`}>
        <AppText variant={step.state === 'pending' ? 'body' : 'bodyStrong'} color={appearance.text}>
          {step.title}
        </AppText>
        {step.description ? (
          <AppText variant="bodySmall" color="textMuted">
            {step.description}
          </AppText>
        ) : null}
      </View>
      {step.time ? (
        <AppText variant="bodySmall" color="textMuted" className="pt-[5px]">
          {step.time}
        </AppText>
      ) : null}
    </View>
  );
}

export default function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineRow key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
