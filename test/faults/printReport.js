const MAX_VIOLATIONS_SHOWN = 5;

export function printReport(
  { seed, journal, batteryBackend, mailServer },
  results,
) {
  console.log(`Seed ${seed}, ${Math.round(process.uptime())} s`);
  for (const [group, counts] of Object.entries(journal.counts)) {
    console.log(`${group}: ${journal.sumCounts(group)}`);
    for (const name of Object.keys(counts).sort())
      console.log(`  ${name}: ${counts[name]}`);
  }
  console.log(`confirmed writes: ${journal.writes.length}`);
  console.log(
    `notices delivered: ${new Set(batteryBackend.acceptedNoticeIds).size}`,
  );
  console.log(`mails delivered: ${mailServer.mails.length}`);

  for (const { name, violations } of results) {
    console.log(
      violations.length === 0
        ? `PASS ${name}`
        : `FAIL ${name} (${violations.length})`,
    );
    for (const message of violations.slice(0, MAX_VIOLATIONS_SHOWN))
      console.log(`  ${message}`);
  }
}
