import { databaseName } from '@/features/auth/accountStorage'

/** Goes straight to the open account's database, so no screen is told of a change. */
export async function runSql(page, sql, params) {
  const userId = await page.evaluate(
    () => JSON.parse(localStorage['secrets.signIn']).user.id
  )
  return page.evaluate(
    (statement) => window.preview.sqlHost.query(...statement),
    [databaseName(userId), sql, params]
  )
}
