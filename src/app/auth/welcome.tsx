import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { PromptLink } from "@/components/account/PromptLink";
import { WELCOME_SLIDES, WelcomeSlide } from "@/components/account/WelcomeSlide";
import { Wordmark } from "@/components/art/Wordmark";
import { Button } from "@/components/ui/Button";
import { useBottomInset } from "@/components/ui/useBottomInset";

import { HeaderFrame } from "../navigation/HeaderFrame";
import type { ScreenProps } from "../navigation/stack";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideSize, setSlideSize] = useState({ width: 0, height: 0 });
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === WELCOME_SLIDES.length - 1;

  function openSignUp() {
    navigation.navigate("SignUp");
  }

  function showNextSlide() {
    const x = (slideIndex + 1) * slideSize.width;
    pagerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomInset }}>
      <HeaderFrame className="justify-between pl-4 pr-1">
        <Wordmark />
        {!isLastSlide && <Button label="Skip" variant="text" size="small" onPress={openSignUp} />}
      </HeaderFrame>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSlideSize(layout)}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / slideSize.width))
        }
        className="flex-1"
      >
        {WELCOME_SLIDES.map((slide) => (
          <WelcomeSlide
            key={slide.title}
            slide={slide}
            width={slideSize.width}
            height={slideSize.height}
          />
        ))}
      </ScrollView>
      <View className="gap-2 px-4 pb-2">
        <View
          accessible
          role="img"
          aria-label={`Slide ${slideIndex + 1} of ${WELCOME_SLIDES.length}`}
          className="flex-row justify-center gap-1.5 py-3"
        >
          {WELCOME_SLIDES.map(({ title }, index) => (
            <View
              key={title}
              className={`h-2 rounded-full ${index === slideIndex ? "w-6 bg-primary-strong" : "w-2 bg-border"}`}
            />
          ))}
        </View>
        <Button
          label={isLastSlide ? "Get started" : "Next"}
          onPress={isLastSlide ? openSignUp : showNextSlide}
        />
        <PromptLink
          prompt="Already a member?"
          label="Sign in"
          onPress={() => navigation.navigate("SignIn")}
        />
      </View>
    </View>
  );
}
