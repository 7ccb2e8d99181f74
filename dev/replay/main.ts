import { runReplay } from './runReplay'

process.exitCode = runReplay(process.argv.slice(2), {
    // npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    printOutput: console.log,
    printError: console.error,
})
