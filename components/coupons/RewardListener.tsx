export default function RewardListener() {
  return null;
}
