import { execSync } from 'node:child_process';

/**
 * Runs an executable of an installed package and returns its standard output.
 * Throws on a non-zero exit code. A shell splits `commandArguments`, so none may contain a space.
 */
export function runPackageBinary(binaryName, commandArguments) {
  const command = ['npx', '--no', '--', binaryName, ...commandArguments].join(' ');
  return execSync(command, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}
