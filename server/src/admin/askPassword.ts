import {text} from 'node:stream/consumers';
import hiddenPrompt from '@inquirer/password';

/** Never an argument, which would stay in the shell's history. */
export async function askPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    return (await text(process.stdin)).replace(/\r?\n$/, '');
  }
  const password = await hiddenPrompt({message: 'Password:'});
  if (
    password !== (await hiddenPrompt({message: 'The same password again:'}))
  ) {
    throw new Error('The two passwords differ.');
  }
  return password;
}
