import { mkdirSync, rmSync } from 'node:fs'
import { bundleProblems, hermesProblems, hermesRunsHere } from './bundles'
import { androidProblems, iosProblems } from './nativeProjects'
import { output, PLATFORMS } from './project'
import { codegenProblems, linkingProblems, patchProblems } from './tooling'

function check(name: string, findProblems: () => string[]) {
  let problems: string[]
  try {
    problems = findProblems()
  } catch (error) {
    problems = [String(error)]
  }
  console.log(problems.length > 0 ? '✗' : '✓', name)
  for (const problem of problems) console.log(`    ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}

rmSync(output, { recursive: true, force: true })
mkdirSync(output, { recursive: true })

check('patches', patchProblems)
check('android project', androidProblems)
check('ios project', iosProblems)
check('autolinking', linkingProblems)
check('codegen', codegenProblems)
for (const platform of PLATFORMS) {
  check(`${platform} release bundle`, () => bundleProblems(platform))
  if (hermesRunsHere)
    check(`${platform} bytecode`, () => hermesProblems(platform))
  else
    console.log(
      `- ${platform} bytecode NOT CHECKED: Hermes has no compiler for this system`
    )
}
