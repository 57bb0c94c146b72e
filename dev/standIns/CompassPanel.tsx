import {type ReactNode, useState} from 'react';
import type {CompassReading} from '../../src/model/qibla/calibration';
import type {FakeServices} from '../../test/fakes/createFakeServices';

/** Sets what the compass stand-in reports. */
export function CompassPanel({services}: {services: FakeServices}): ReactNode {
  const {compass} = services.fakes;
  const [reading, setReading] = useState(compass.getReading());

  function updateReading(changes: Partial<CompassReading>): void {
    Object.assign(compass, changes);
    setReading(compass.getReading());
  }

  return (
    <section>
      <h2>Compass</h2>
      <label>
        <div>Magnetic heading: {reading.magneticHeadingDegrees}°</div>
        <input
          type="range"
          min={0}
          max={359}
          value={reading.magneticHeadingDegrees}
          onChange={({target}) =>
            updateReading({magneticHeadingDegrees: target.valueAsNumber})
          }
        />
      </label>
      <div>
        <label>
          <input
            type="checkbox"
            checked={reading.isAccuracyLow}
            onChange={({target}) =>
              updateReading({isAccuracyLow: target.checked})
            }
          />
          Low accuracy
        </label>
      </div>
    </section>
  );
}
