import { View } from "react-native";
import Svg from "react-native-svg";

import { InviteScene, MessagesScene, ReviewsScene, SosScene } from "./scenes/neighborScenes";
import { ErrorScene, MailScene, NoticesScene, OfflineScene } from "./scenes/statusScenes";
import { GarageScene, NoToolsScene, RequestsScene, SearchScene } from "./scenes/toolScenes";
import { DiscoverScene, HandoffScene, LendScene } from "./scenes/welcomeScenes";
import { Backdrop } from "./shapes/scenery";

const SCENE_WIDTH = 300;
const SCENE_HEIGHT = 240;

const SCENES = {
  lend: LendScene,
  discover: DiscoverScene,
  handoff: HandoffScene,
  noTools: NoToolsScene,
  garage: GarageScene,
  requests: RequestsScene,
  messages: MessagesScene,
  notices: NoticesScene,
  search: SearchScene,
  sos: SosScene,
  invite: InviteScene,
  reviews: ReviewsScene,
  offline: OfflineScene,
  error: ErrorScene,
  mail: MailScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

export function Illustration({ name, width }: IllustrationProps) {
  const Scene = SCENES[name];

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Backdrop />
        <Scene />
      </Svg>
    </View>
  );
}
