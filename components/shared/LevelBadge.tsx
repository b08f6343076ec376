import Artwork from './Artwork';

const LEVEL_ARTWORK = { BASIC: 'levelBasic', GOLD: 'levelGold', VIP: 'levelVip' } as const;

interface LevelBadgeProps {
  level: keyof typeof LEVEL_ARTWORK;
  size?: number;
}

export default function LevelBadge({ level, size = 44 }: LevelBadgeProps) {
  return <Artwork name={LEVEL_ARTWORK[level]} width={size} />;
}
