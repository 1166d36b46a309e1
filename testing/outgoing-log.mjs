// Preloaded into a test's server, and its worker threads, to log every attempt to reach another machine.
import dgram from 'node:dgram';
import dns from 'node:dns';
import { writeSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import net from 'node:net';

function watch(owner, method, matters = () => true) {
  const original = owner[method];
  owner[method] = function (...given) {
    if (matters(...given)) writeSync(2, `outgoing: ${method}\n`);
    return original.apply(this, given);
  };
}

// Listening looks up its own numeric address, which asks nobody.
const isName = (host) => !net.isIP(host);

// HTTP, TLS and fetch all connect through this one.
watch(net.Socket.prototype, 'connect');
watch(dgram.Socket.prototype, 'send');
watch(dns, 'lookup', isName);
watch(dns.promises, 'lookup', isName);
syncBuiltinESMExports();
