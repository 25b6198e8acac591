import { useState } from "react";
import { View } from "react-native";

import { Illustration, type IllustrationName } from "./Illustration";

const MIN_SIZE = 120;
const MAX_SIZE = 240;

/** An illustration sized to the space that a short screen leaves free. It never causes scrolling. */
export function FillerIllustration({ name }: { name: IllustrationName }) {
  const [freeHeight, setFreeHeight] = useState(0);

  return (
    <View className="grow" onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}>
      {freeHeight >= MIN_SIZE && (
        <View className="absolute inset-0 items-center justify-center">
          <Illustration name={name} width={Math.min(freeHeight, MAX_SIZE)} />
        </View>
      )}
    </View>
  );
}
