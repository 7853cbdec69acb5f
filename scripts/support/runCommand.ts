const CHECK_FAILED_EXIT_CODE = 1;
const ERROR_EXIT_CODE = 2;

/** Exits with 1 when `command` returns false. When it throws, prints the message and exits with 2. */
export async function runCommand(command: () => boolean | void | Promise<boolean | void>): Promise<void> {
  try {
    if ((await command()) === false) {
      process.exitCode = CHECK_FAILED_EXIT_CODE;
    }
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = ERROR_EXIT_CODE;
  }
}
