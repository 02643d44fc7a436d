/** Runs in the page. With this in place the loader fetches nothing, and a test plays Google through `standIn`. */
export function installGoogleStandIn() {
  const standIn = (window.standIn = {});

  class Drawn extends EventTarget {
    options = {};
    setOptions = (options) => Object.assign(this.options, options);
    setMap() {}
  }

  class Map extends Drawn {
    constructor(element, options) {
      super();
      this.getDiv = () => element;
      this.setOptions(options);
      standIn.map = this;
    }
    moveCamera = this.setOptions;
  }

  class Polygon extends Drawn {
    constructor({ paths }) {
      super();
      standIn.rings = paths.length;
    }
    getPaths() {}
    setPaths() {}
  }

  function AdvancedMarkerElement() {
    const element = document.createElement("div");
    return Object.defineProperties(element, {
      map: { set: (map) => (map ? map.getDiv().append(element) : element.remove()) },
      content: { get: () => element.firstChild, set: (content) => element.replaceChildren(content) },
    });
  }

  function addListener(target, name, listener) {
    target.addEventListener(name, listener);
    return { remove: () => target.removeEventListener(name, listener) };
  }

  const maps = {
    Map,
    Polygon,
    AdvancedMarkerElement,
    version: "3.65",
    Settings: { getInstance: () => ({}) },
    event: { addListener, clearInstanceListeners() {} },
    importLibrary: async () => maps,
  };
  window.google = { maps };
}
