import { clamp } from "es-toolkit";
import { LinearGradient } from "expo-linear-gradient";
import { useRef, useState, type PropsWithChildren } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { useThemeColors } from "@/hooks/useThemeColors";

import { Photo } from "../ui/Photo";
import { PageStepper } from "./PageStepper";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoPagerProps extends PropsWithChildren {
  urls: string[];
}

/** Full-width photos to swipe through and open. `children` sit on a gradient at the bottom. */
export function PhotoPager({ urls, children }: PhotoPagerProps) {
  const { scrim } = useThemeColors();
  const scrollRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const pageIndex = clamp(scrolledIndex, 0, urls.length - 1);

  return (
    <View
      className="aspect-square bg-subtle"
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {urls.map((url, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={`View photo ${index + 1} full screen`}
            onPress={() => setViewedIndex(index)}
            style={{ width: pageWidth, height: pageWidth }}
          >
            <Photo url={url} isFullSize={index <= pageIndex + 1} className="flex-1" />
          </Pressable>
        ))}
      </ScrollView>
      <View className="pointer-events-none absolute inset-x-0 bottom-0">
        <LinearGradient colors={[`${scrim}00`, `${scrim}8C`]} style={{ height: 48 }} />
        <LinearGradient colors={[`${scrim}8C`, `${scrim}CC`]}>
          <View className="gap-1.5 px-4 pb-4">{children}</View>
        </LinearGradient>
      </View>
      <View className="absolute right-3 top-3">
        <PageStepper
          index={pageIndex}
          pageCount={urls.length}
          onChange={(index) => scrollRef.current?.scrollTo({ x: index * pageWidth })}
        />
      </View>
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}
