type WithBattery = Navigator & { getBattery?: () => Promise<{ level: number }> };

export async function readBatteryPct(): Promise<number | null> {
  const battery = await (navigator as WithBattery).getBattery?.().catch(() => undefined);
  return battery ? Math.round(battery.level * 100) : null;
}
