import { Banner } from "../ui/Banner";

export function EmergencyBanner() {
  return (
    <Banner
      tone="warning"
      icon="warning"
      title="Not for emergencies"
      message="If anyone is in danger, call 911."
    />
  );
}
