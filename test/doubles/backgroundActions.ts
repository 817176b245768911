/** react-native-background-actions on Android, where a service starts some time after it is asked for. */
export function backgroundActionsDouble(refusal) {
  const service = {
    phase: 'stopped',
    crashed: false,
    async start(task, { foregroundServiceType }) {
      if (refusal === 'loud') throw new Error('Service start not allowed')
      if (refusal === 'silent') return
      if (!foregroundServiceType) service.crashed = true
      await service.stop()
      service.phase = 'starting'
      setTimeout(() => {
        service.phase = 'running'
        void task().then(service.stop)
      }, 200)
    },
    async stop() {
      if (service.phase === 'starting') service.crashed = true
      service.phase = 'stopped'
    },
  }
  return service
}
