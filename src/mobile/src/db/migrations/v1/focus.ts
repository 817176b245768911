export const focus = ['CREATE INDEX focusByStart ON focusSessions (startedAt)']
