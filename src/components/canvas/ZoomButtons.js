import IconButton from "../common/IconButton";

const ZOOM_STEP = 1.4;

export default function ZoomButtons({ boardRef }) {
  return (
    <>
      <IconButton
        label="Zoom out"
        icon="zoom-out"
        isRepeatable
        variant="plain"
        onPress={() => boardRef.current.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon="zoom-in"
        isRepeatable
        variant="plain"
        onPress={() => boardRef.current.zoomBy(ZOOM_STEP)}
      />
      <IconButton
        label="Fit to screen"
        icon="maximize"
        variant="plain"
        onPress={() => boardRef.current.fitToScreen()}
      />
    </>
  );
}
