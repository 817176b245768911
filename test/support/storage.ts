/** Makes every write to the phone's database fail, as on a full disk, or work again. */
export function failWrites(page, failing) {
  return runSql(page, `PRAGMA query_only = ${Number(failing)}`)
}

/** Changes the database behind the app's back. Screens see it once they read again. */
export function runSql(page, sql) {
  return page.evaluate((statement) => {
    const { user } = JSON.parse(localStorage['secrets.signIn'])
    return window.preview.sqlHost.query(`account-${user.id}.db`, statement)
  }, sql)
}
