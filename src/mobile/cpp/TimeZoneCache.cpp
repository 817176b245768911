#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>
#include <jsi/hermes-interfaces.h>

namespace facebook::react {
namespace {

/** Hermes keeps the time zone that it started in, and only native code can make it look again. */
class TimeZoneCache : public TurboModule {
 public:
  static constexpr auto kName = "TimeZoneCacheCxx";

  explicit TimeZoneCache(std::shared_ptr<CallInvoker> invoker)
      : TurboModule(kName, std::move(invoker)) {
    methodMap_["reset"] = MethodMetadata{0, reset};
  }

 private:
  static jsi::Value reset(jsi::Runtime &runtime, TurboModule &, const jsi::Value *, size_t) {
    if (auto *engine = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      engine->resetTimezoneCache();
    }
    return jsi::Value::undefined();
  }
};

// Runs as the app's code is loaded, so neither platform needs code of its own.
__attribute__((constructor)) void registerTimeZoneCache() {
  registerCxxModuleToGlobalModuleMap(
      TimeZoneCache::kName, [](std::shared_ptr<CallInvoker> invoker) {
        return std::make_shared<TimeZoneCache>(std::move(invoker));
      });
}

} // namespace
} // namespace facebook::react
