export default function NewOrderListener() {
  return null;
}
