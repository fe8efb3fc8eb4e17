import { concurrently } from 'concurrently';

// `raw` passes the terminal through, which Expo needs for its QR code and key commands.
const { commands, result } = concurrently(['expo start {@}', 'tsx server/index.ts'], {
  raw: true,
  additionalArguments: process.argv.slice(2),
  successCondition: 'command-0',
});
const [expoCommand, serverCommand] = commands;

// Expo reads Ctrl-C as a key press, so the terminal sends no SIGINT to the server.
expoCommand?.close.subscribe(() => serverCommand?.kill('SIGINT'));

result.catch(() => {
  process.exitCode = 1;
});
