// Preloaded into a test's server with --import, so that the product needs no way to set its clock.
const realNow = Date.now;
let aheadMs = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => realNow() + aheadMs;

// Worker threads have no channel to the test.
if (process.channel) {
  process.on('message', (message) => {
    aheadMs = message.aheadMs;
    process.send('moved');
  });
  // A test that dies must not leave its server behind.
  process.on('disconnect', () => process.exit(1));
  process.channel.unref();
}
