import { ScrollView, useWindowDimensions } from "react-native";

import { Illustration } from "../art/Illustration";
import { Text } from "../ui/Text";

export const WELCOME_SLIDES = [
  {
    illustration: "discover",
    title: "Borrow, don't buy",
    message: "The drill, ladder or mower you need is just over the fence, and it's free.",
  },
  {
    illustration: "lend",
    title: "Lend one to join in",
    message: "List a tool you own to unlock borrowing. You choose who gets it, and when.",
  },
  {
    illustration: "handoff",
    title: "Hand off with trust",
    message: "Photos at pickup and return, and ratings after every loan, keep things fair.",
  },
] as const;

interface WelcomeSlideProps {
  slide: (typeof WELCOME_SLIDES)[number];
  width: number;
  height: number;
}

export function WelcomeSlide({ slide, width, height }: WelcomeSlideProps) {
  const { fontScale } = useWindowDimensions();
  const illustrationWidth = Math.min(width * 0.9, (height * 0.65) / fontScale);

  return (
    <ScrollView
      style={{ width, height }}
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-2 px-6"
    >
      <Illustration name={slide.illustration} width={illustrationWidth} />
      <Text role="heading" variant="title" className="mt-4 text-center">
        {slide.title}
      </Text>
      <Text color="muted" className="text-center">
        {slide.message}
      </Text>
    </ScrollView>
  );
}
